export { isChangeOfEnds, latestRallies, setJustWon, stakeOf } from './cues.js';
export { applyEvent, canStartQuarter, endFinishes, replay } from './engine.js';
export { findFixProblem } from './fix.js';
export { ifInPlay, MAX_EVENTS, replayed, undone, withEvent, withPick } from './matchLog.js';
export { setCap, setTarget } from './rallySets.js';
export { isAnnouncedDecider, isInPlay, leaderOf, openingScore } from './score.js';
export { canPickServer, pickServer, serverOf } from './serve.js';
export { setScoresOf, summarize } from './summary.js';
export { isSuperTiebreak, tiebreakTarget } from './tennisSets.js';

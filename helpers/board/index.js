export { describeBoard } from './describeBoard.js';
export { readFixRows } from './fixDraft.js';
export { stageWords } from './ruleLine.js';
export { spokenScore } from './spokenScore.js';
export { undoTargetOf } from './undoWords.js';

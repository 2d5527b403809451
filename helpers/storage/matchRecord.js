import { replayed, setScoresOf } from '../scoring/index.js';
import { areValidRules } from '../sports/ruleDraft.js';
import { decodeLog, encodeLog } from './eventLog.js';
import { readRecordText, writeRecordText } from './recordText.js';
import { isStoredMatch } from './shapes.js';

const summaryOf = ({ sport, rules, score }) => ({
	events: score.seq,
	lastEventAt: score.event && new Date(score.event.at).toISOString(),
	status: score.status,
	winner: score.winner,
	setScores: setScoresOf({ sport, rules }, score),
});

export function encodeMatch(match, log = encodeLog(match)) {
	const { events, score, ...header } = match;
	return writeRecordText({ ...header, summary: summaryOf(match), log });
}

/** Throws unless the record is whole: its log has to replay to the summary stored beside it. */
export function decodeMatch(id, text) {
	const data = readRecordText(text);
	if (!isStoredMatch(data) || data.id !== id || !areValidRules(data.sport, data.rules)) {
		throw new Error('Not a match record');
	}
	const { summary, log, picks, ...header } = data;
	const events = decodeLog(log, header.startedAt);
	if (picks.some(({ seq }, index) => seq > events.length || seq <= picks[index - 1]?.seq)) {
		throw new Error('A pick of server is out of place');
	}
	const match = replayed(header, events, picks);
	if (
		match.score.seq !== events.length ||
		JSON.stringify(summaryOf(match)) !== JSON.stringify(summary)
	) {
		throw new Error('The log and the summary disagree');
	}
	return match;
}

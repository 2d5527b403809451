import { replay, setScoresOf } from '../scoring/index.js';
import { areValidRules } from '../sports/ruleDraft.js';
import { decodeLog, encodeLog } from './eventLog.js';
import { readRecordText, writeRecordText } from './recordText.js';
import { isStoredMatch } from './shapes.js';

const summaryOf = (match, score) => ({
	events: score.seq,
	lastEventAt: new Date(score.at).toISOString(),
	status: score.status,
	winner: score.winner,
	setScores: setScoresOf(match, score),
});

export function encodeMatch(match, log = encodeLog(match.score)) {
	const { score, ...header } = match;
	return writeRecordText({ ...header, summary: summaryOf(match, score), log });
}

/** Throws unless the record is whole: its log has to replay to the summary stored beside it. */
export function decodeMatch(id, text) {
	const data = readRecordText(text);
	if (!isStoredMatch(data) || data.id !== id || !areValidRules(data.sport, data.rules)) {
		throw new Error('Not a match record');
	}
	const { summary, log, ...header } = data;
	const startedAt = Date.parse(header.startedAt);
	const { events, picks } = decodeLog(log, startedAt);
	const score = replay(header, events, { picks, startedAt });
	if (
		score.seq !== events.length ||
		JSON.stringify(summaryOf(header, score)) !== JSON.stringify(summary)
	) {
		throw new Error('The log and the summary disagree');
	}
	return { ...header, score };
}

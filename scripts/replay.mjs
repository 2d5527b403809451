// Plays recorded matches (JSON Lines; see docs/architecture.md) through the app's engine.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { checkRecordedMatch } from './checkRecordedMatch.mjs';

// npm moves to the project's root before it runs a script.
const callerFolder = process.env.INIT_CWD ?? '.';
const files = process.argv.slice(2);
if (files.length === 0) {
	console.error('Usage: npm run -s replay -- FILE…');
	process.exit(2);
}

function linesOf(file) {
	try {
		return new TextDecoder().decode(readFileSync(resolve(callerFolder, file))).split(/\r\n?|\n/);
	} catch (error) {
		console.error(`Cannot read ${file}: ${error.message}`);
		process.exit(2);
	}
}

function problemsOn(line) {
	try {
		const recorded = JSON.parse(line);
		return checkRecordedMatch(recorded).map((problem) => `${recorded.id}: ${problem}`);
	} catch (error) {
		return [`not a match: ${error.message}`];
	}
}

let matches = 0;
let mismatches = 0;
for (const file of files) {
	for (const [index, line] of linesOf(file).entries()) {
		if (line.trim() === '') continue;
		const problems = problemsOn(line);
		for (const problem of problems) console.log(`${file}:${index + 1}: ${problem}`);
		matches += 1;
		if (problems.length) mismatches += 1;
	}
}
console.log(`${matches} matches, ${mismatches} mismatches`);
process.exitCode = mismatches || !matches ? 1 : 0;

import { useRef, useState } from 'react';
import { readFixRows } from '../../helpers/board';
import { useBusy } from '../../hooks/useBusy';
import { useMatch } from '../../hooks/useSession';
import AppButton from '../Shared/AppButton';
import AppDialog from '../Shared/AppDialog';
import FixRow, { FixHeading } from './FixRow';

const rowsOf = ({ sets, a, b }) =>
	[...sets, { a, b }].map((set, key) => ({ key, a: String(set.a), b: String(set.b) }));

export default function FixDialog({ onClose }) {
	const live = useMatch((state) => state.live);
	const applyFix = useMatch((state) => state.fix);
	const [rows, setRows] = useState(() => rowsOf(live.score));
	const nextKey = useRef(rows.length);
	const [, run] = useBusy();
	const { fix, problem } = readFixRows(live.rules, rows);
	const last = rows.length - 1;

	const edit = (key, changes) =>
		setRows((all) => all.map((row) => (row.key === key ? { ...row, ...changes } : row)));

	function addSet() {
		nextKey.current += 1;
		setRows([...rows.slice(0, last), { key: nextKey.current, a: '', b: '' }, rows[last]]);
	}

	function save() {
		const { sets, a, b } = live.score;
		if (JSON.stringify(fix) === JSON.stringify({ sets, points: { a, b } })) onClose();
		else run(async () => (await applyFix(fix)) && onClose());
	}

	return (
		<AppDialog
			title="Fix the score"
			confirm={{ label: 'Save', disabled: !fix, onPress: save }}
			onCancel={onClose}
		>
			<FixHeading match={live} />
			{rows.map((row, index) => (
				<FixRow
					key={row.key}
					match={live}
					row={row}
					setNumber={index < last ? index + 1 : null}
					error={problem?.row === index && problem.message}
					onEdit={(changes) => edit(row.key, changes)}
					onRemove={() => setRows(rows.filter((other) => other !== row))}
				/>
			))}
			{/* One row past the longest match, so that its error can say why there is no more. */}
			{last < 2 * live.rules.setsToWin && (
				<AppButton kind="link" label="Add a finished set" testID="fix-add-set" onPress={addSet} />
			)}
		</AppDialog>
	);
}

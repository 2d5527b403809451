import { StyleSheet } from 'react-native';
import { SIDES, sideOf } from '../../helpers/sides/sides';
import { sportOf } from '../../helpers/sports/catalog';
import { draftOf, readDraft, sameRules } from '../../helpers/sports/ruleDraft';
import { shownFieldsOf } from '../../helpers/sports/ruleFields';
import { rulesInWords } from '../../helpers/sports/ruleWords';
import { useSetupForm } from '../../hooks/useSetupForm';
import { useTakeBoard } from '../../hooks/useTakeBoard';
import AppButton from '../Shared/AppButton';
import AppText from '../Shared/AppText';
import Choices from '../Shared/Choices';
import GiveUpDialog from '../Shared/GiveUpDialog';
import Page from '../Shared/Page';
import SwitchRow from '../Shared/SwitchRow';
import NumberRule from './NumberRule';
import SideField from './SideField';

export default function SetupScreen({ route }) {
	const { id: sport, label, formats, preset } = sportOf(route.params.sport);
	const form = useSetupForm(sport);
	const { begin, question } = useTakeBoard(form.start);
	const fields = shownFieldsOf(sport, form.draft);
	const wrongField = fields.find(({ key }) => form.errors[key]);
	const isFormat = (format) =>
		sameRules(form.rules, readDraft(sport, draftOf(sport, format.rules)).rules);

	return (
		<Page
			title={label}
			footer={
				<>
					{/* The field's own error can be scrolled away or under the keyboard. */}
					{wrongField && (
						<AppText kind="error" style={styles.blocker}>
							Correct “{wrongField.label}” to start
						</AppText>
					)}
					<AppButton
						kind="main"
						label="Start"
						testID="start"
						disabled={!form.isValid}
						onPress={begin}
					/>
				</>
			}
		>
			{SIDES.map((side) => (
				<SideField
					key={side}
					side={side}
					value={sideOf(form.sides, side)}
					error={form.names[side].error}
					onChange={(changes) => form.changeSide(side, changes)}
				/>
			))}
			<AppText kind="section" style={styles.section}>
				Format
			</AppText>
			{formats && (
				<Choices
					label="Format"
					testID="format"
					options={formats}
					chosenId={formats.find(isFormat)?.id}
					onChoose={(id) => form.applyFormat(formats.find((format) => format.id === id).rules)}
				/>
			)}
			<AppText kind="accent" testID="rule-summary" style={styles.summary}>
				{form.rules ? rulesInWords(sport, form.rules) : 'These rules are not valid yet'}
			</AppText>
			{fields.map((field) =>
				field.isSwitch ? (
					<SwitchRow
						key={field.key}
						label={field.label}
						hint={field.hint}
						testID={`rule-${field.key}`}
						isOn={form.draft[field.key]}
						onChange={(isOn) => form.toggle(field, isOn)}
					/>
				) : (
					<NumberRule key={field.key} field={field} form={form} />
				),
			)}
			{!sameRules(form.rules, preset) && (
				<AppButton
					kind="link"
					label="Use standard rules"
					testID="reset-rules"
					onPress={() => form.applyFormat({})}
				/>
			)}
			{question && <GiveUpDialog {...question} />}
		</Page>
	);
}

const styles = StyleSheet.create({
	section: { marginTop: 6 },
	blocker: { textAlign: 'center', marginBottom: 6 },
	summary: { textAlign: 'center', fontWeight: '500', fontSize: 14 },
});

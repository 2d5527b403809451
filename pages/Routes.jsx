import { createNativeStackNavigator } from '@react-navigation/native-stack';
import HistoryScreen from '../components/History/HistoryScreen';
import MatchDetailScreen from '../components/History/MatchDetailScreen';
import HomeScreen from '../components/Home/HomeScreen';
import PlayersScreen from '../components/Players/PlayersScreen';
import PaywallScreen from '../components/Plus/PaywallScreen';
import ScoreboardScreen from '../components/Scoreboard/ScoreboardScreen';
import SettingsScreen from '../components/Settings/SettingsScreen';
import SetupScreen from '../components/Setup/SetupScreen';

const Stack = createNativeStackNavigator();

// A tap that slides a little must score, not start the swipe back.
const BOARD_OPTIONS = { gestureEnabled: false };

export default function Routes() {
	return (
		<Stack.Navigator screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Home" component={HomeScreen} />
			<Stack.Screen name="Setup" component={SetupScreen} />
			<Stack.Screen name="Scoreboard" component={ScoreboardScreen} options={BOARD_OPTIONS} />
			<Stack.Screen name="History" component={HistoryScreen} />
			<Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
			<Stack.Screen name="Players" component={PlayersScreen} />
			<Stack.Screen name="Paywall" component={PaywallScreen} />
			<Stack.Screen name="Settings" component={SettingsScreen} />
		</Stack.Navigator>
	);
}

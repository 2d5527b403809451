import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { holdScreenAwake } from '../keepAwake';
import { sharePicture } from '../share';

test.each(['/tmp/shot.png', 'file:///tmp/shot.png'])(
	'a picture at %s is shared as a file URI',
	async (path) => {
		captureRef.mockResolvedValueOnce(path);
		await sharePicture({});
		expect(shareAsync).toHaveBeenCalledWith(
			'file:///tmp/shot.png',
			expect.objectContaining({ mimeType: 'image/png' }),
		);
	},
);

test('a refused wake lock is logged, and neither throws nor is released', async () => {
	const info = jest.spyOn(console, 'info').mockImplementationOnce(() => {});
	activateKeepAwakeAsync.mockRejectedValueOnce(new Error('Battery saver'));
	await holdScreenAwake()();
	expect(info).toHaveBeenCalledWith('The screen may sleep:', 'Battery saver');
	expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

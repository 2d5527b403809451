import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function shareCsv(fileName, csv) {
	const file = new File(Paths.cache, fileName);
	file.create({ overwrite: true });
	await file.write(csv);
	await Sharing.shareAsync(file.uri, {
		mimeType: 'text/csv',
		UTI: 'public.comma-separated-values-text',
	});
}

export async function sharePicture(view) {
	const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
	// iOS gives a bare path.
	const uri = path.startsWith('file://') ? path : `file://${path}`;
	await Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
}

export const shareWords = (message) => Share.share({ message });

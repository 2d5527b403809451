import { notify } from './notify';

function download(fileName, href) {
	Object.assign(document.createElement('a'), { download: fileName, href }).click();
}

export async function shareCsv(fileName, csv) {
	const url = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
	download(fileName, url);
	setTimeout(() => URL.revokeObjectURL(url), 60_000);
}

export async function sharePicture(view, fileName) {
	// Loaded on demand: it is a large library, and most visits never share.
	const { captureRef } = await import('react-native-view-shot');
	download(fileName, await captureRef(view, { format: 'png', result: 'data-uri' }));
}

export async function shareWords(text) {
	if (navigator.share) {
		return navigator.share({ text }).catch((error) => {
			const wasCancelled = error.name === 'AbortError';
			if (!wasCancelled) throw error;
		});
	}
	if (!navigator.clipboard) throw new Error('This browser shares text only from an HTTPS address.');
	await navigator.clipboard.writeText(text);
	notify({ title: 'Copied to the clipboard', detail: text });
}

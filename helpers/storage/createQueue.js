/** Runs tasks one at a time, in order. A task's failure goes to its caller and stops nothing. */
export function createQueue() {
	let tail = Promise.resolve();
	return (task) => {
		const result = tail.then(task);
		tail = result.catch(() => {});
		return result;
	};
}

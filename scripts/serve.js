// Serves a web build on the loopback address: node scripts/serve.js FOLDER PORT
const { createServer } = require('node:http');
const serveFiles = require('serve-handler');

function serve(folder, port = 0) {
	const server = createServer((request, response) =>
		serveFiles(request, response, { public: folder }),
	);
	return new Promise((resolve, reject) => {
		server
			.once('error', reject)
			.listen(port, '127.0.0.1', () =>
				resolve({ url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() }),
			);
	});
}

module.exports = { serve };

if (require.main === module) {
	serve(process.argv[2], Number(process.argv[3])).then(({ url }) => console.log(url));
}

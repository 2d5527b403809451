// React Native's announcements do nothing on the web, so they go through a live region.
const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.dataset.testid = 'announcer';
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';
document.body.append(region);

export function announce(words) {
	region.textContent = words;
}

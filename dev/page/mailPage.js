const POLL_INTERVAL_MS = 1000;

const list = document.querySelector('#messages');
let messageCount = 0;

function showMessage(button, html) {
  list.querySelector('[aria-current]')?.removeAttribute('aria-current');
  button.ariaCurrent = 'true';
  document.querySelector('iframe').srcdoc = html.replace('<head>', '<head><base target="_blank">');
}

function addMessage({ to, subject, html }) {
  const button = document.querySelector('#message').content.firstElementChild.cloneNode(true);
  button.querySelector('b').textContent = subject;
  button.querySelector('span').textContent = to;
  button.addEventListener('click', () => showMessage(button, html));
  document.querySelector('#empty').hidden = true;
  list.prepend(button);
  showMessage(button, html);
}

async function pollMessages() {
  try {
    const response = await fetch(`/messages?offset=${messageCount}`);
    const { messages, totalCount } = await response.json();
    // `totalCount` falls to 0 when the runner restarts.
    messageCount = totalCount;
    messages.forEach(addMessage);
  } finally {
    setTimeout(pollMessages, POLL_INTERVAL_MS);
  }
}

pollMessages();

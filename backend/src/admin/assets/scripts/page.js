// Enhancements for every page. Each form also works without them.

const confirmDialog = document.querySelector('#confirm-dialog');

// Leaving asks first only for a form that holds long text. A refused form starts out unsaved.
const longForm = document.querySelector('form:has(textarea)');
let hasUnsavedChanges = Boolean(longForm?.querySelector('[role=alert]'));

function requestConfirmation(button) {
  const confirmButton = confirmDialog.querySelector('#confirm-button');
  confirmDialog.querySelector('#confirm-message').textContent = button.dataset.confirm;
  const label = button.textContent.trim() || button.ariaLabel;
  confirmButton.textContent = `Yes, ${label.toLowerCase()}`;
  confirmButton.onclick = () => button.form.requestSubmit(button);
  confirmDialog.showModal();
}

function copyAdjacentText(button) {
  getSelection().selectAllChildren(button.previousElementSibling);
  // navigator.clipboard does not exist on plain http, which a device uses in development.
  if (!document.execCommand('copy')) return;
  getSelection().removeAllRanges();
  for (const otherButton of document.querySelectorAll('[data-copy]')) {
    otherButton.lastElementChild.textContent = otherButton === button ? 'Copied' : 'Copy';
  }
}

function resetSubmitButton() {
  document.querySelector('.submitting')?.classList.remove('submitting');
}

document.addEventListener('click', (event) => {
  const button = event.target.closest('button');
  if (button?.matches('[data-copy]')) copyAdjacentText(button);
  if (button?.matches('[data-confirm]')) {
    event.preventDefault();
    requestConfirmation(button);
  }
});

document.addEventListener('submit', ({ target: form, submitter }) => {
  if (form.method === 'post') submitter?.classList.add('submitting');
});

longForm?.addEventListener('input', () => (hasUnsavedChanges = true));
longForm?.addEventListener('submit', () => (hasUnsavedChanges = false));

addEventListener('beforeunload', (event) => {
  if (!hasUnsavedChanges) return;
  event.preventDefault();
  resetSubmitButton();
});

// The back button can restore a page exactly as it was left.
addEventListener('pageshow', resetSubmitButton);

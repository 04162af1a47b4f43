// Fills the pickers as staff type. Arrow keys change the choice, and Enter moves to the next field.

const DEBOUNCE_DELAY_MS = 100;
const CONNECTION_ERROR = 'We couldn’t search just now. Press Record claim to see the matches.';

const form = document.querySelector('.reservation-form');
const pickers = [...document.querySelectorAll('.picker')];

function announceChoice(picker) {
  const choice = picker.querySelector('.choice:has(:checked)');
  picker.querySelector('[aria-live]').textContent = choice?.textContent ?? '';
  const productValue = new FormData(form).get('product') ?? '';
  const priceMinor = new URLSearchParams(productValue).get('priceMinor');
  form.elements.unitPriceMinor.placeholder = priceMinor ? (priceMinor / 100).toFixed(2) : '';
}

async function fetchOptionsHtml(picker, search) {
  const url = `${picker.dataset.suggestionsUrl}?${new URLSearchParams({ search })}`;
  // A redirect is the sign-in page, which must not be inserted as options.
  const response = await fetch(url, { redirect: 'error' });
  if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
  return response.text();
}

async function refreshOptions(picker, searchInput) {
  const search = searchInput.value;
  const optionList = picker.querySelector('.choices');
  // A match for earlier text must not be submitted while the new matches load.
  for (const radio of optionList.querySelectorAll('input')) radio.checked = false;
  optionList.ariaBusy = 'true';
  await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_DELAY_MS));
  if (searchInput.value !== search) return;

  const html = await fetchOptionsHtml(picker, search).catch(
    () => `<p class="field-error" role="alert">${CONNECTION_ERROR}</p>`,
  );
  if (searchInput.value !== search) return;
  optionList.ariaBusy = 'false';
  // Staff may have tapped an earlier match in the meantime.
  if (!optionList.querySelector(':checked')) optionList.innerHTML = html;
  announceChoice(picker);
}

function moveChoice(picker, step) {
  const radios = [...picker.querySelectorAll('[type=radio]')];
  const nextRadio = radios[radios.findIndex((radio) => radio.checked) + step];
  if (nextRadio) nextRadio.checked = true;
  announceChoice(picker);
}

function focusNextField(searchInput) {
  const fields = [...form.querySelectorAll('[type=text]')];
  fields[fields.indexOf(searchInput) + 1].focus();
}

function enhancePicker(picker) {
  const searchInput = picker.querySelector('[type=text]');
  const actionsByKey = {
    ArrowDown: () => moveChoice(picker, 1),
    ArrowUp: () => moveChoice(picker, -1),
    Enter: () => focusNextField(searchInput),
  };

  picker.addEventListener('keydown', (event) => {
    if (!actionsByKey[event.key] || event.isComposing) return;
    event.preventDefault();
    actionsByKey[event.key]();
  });
  picker.addEventListener('click', ({ target }) => {
    if (target.type !== 'radio') return;
    announceChoice(picker);
    if (picker.classList.contains('collapsed')) searchInput.focus();
    else focusNextField(searchInput);
  });
  searchInput.addEventListener('input', () => {
    // Keeps the matches above the on-screen keyboard.
    if (matchMedia('(pointer: coarse)').matches) picker.scrollIntoView();
    refreshOptions(picker, searchInput);
  });
  announceChoice(picker);
}

/** Only a focused text field does this: for the button, it would move the target of a tap. */
function collapseInactivePickers() {
  const field = document.activeElement;
  if (field.type !== 'text') return;
  for (const picker of pickers) picker.classList.toggle('collapsed', !picker.contains(field));
}

pickers.forEach(enhancePicker);
collapseInactivePickers();
document.addEventListener('focusin', collapseInactivePickers);

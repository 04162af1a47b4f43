import * as cheerio from 'cheerio';

function getText(elements) {
  return elements.text().replace(/\s+/g, ' ').trim();
}

/** A back office response, read and submitted the way a browser without JavaScript would. */
export class AdminPage {
  constructor(browser, path, response) {
    this.browser = browser;
    this.path = path;
    this.status = response.status;
    this.headers = response.headers;
    this.html = response.text;
    this.$ = cheerio.load(response.text ?? '');
  }

  get heading() {
    return getText(this.$('h1'));
  }

  get text() {
    return getText(this.$('main'));
  }

  /** The flash message, or the reason that a form was refused. */
  get message() {
    return getText(this.$('[role=status], [role=alert]').find('p').first());
  }

  /** Returns the text of each row of the table or list whose accessible name is `label`. */
  getRows(label) {
    const rows = this.$(`[aria-label="${label}"]`).find('tbody tr, > li');
    return rows.toArray().map((row) => getText(this.$(row)));
  }

  getFieldValue(name) {
    return this.$(`[name="${name}"]`).val();
  }

  getFieldError(name) {
    const helpId = this.$(`[name="${name}"][aria-invalid]`).attr('aria-describedby');
    return getText(this.$(`[id="${helpId}"] .field-error`));
  }

  findControl(selector, label) {
    const control = this.$(selector)
      .filter((_index, node) => [getText(this.$(node)), node.attribs['aria-label']].includes(label))
      .first();
    if (control.length === 0) throw new Error(`${this.path} has no ${selector} named "${label}"`);
    return control;
  }

  followLink(label) {
    return this.browser.open(this.findControl('a', label).attr('href'));
  }

  /**
   * Presses the button named `label`, with `changes` replacing the form's values by field name.
   * A value is text, a file (`{ fileName, buffer }`), an array of those, or undefined to omit it.
   */
  submit(label, changes = {}) {
    const button = this.findControl('button', label);
    const form = button.closest('form');
    const values = {};
    for (const { name, value } of form.serializeArray()) (values[name] ??= []).push(value);
    if (button.attr('name')) values[button.attr('name')] = button.attr('value');
    const action = button.attr('formaction') ?? form.attr('action');
    const isMultipart = form.attr('enctype') === 'multipart/form-data';
    return this.browser.post(action, { ...values, ...changes }, { isMultipart });
  }
}

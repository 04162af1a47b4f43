import supertest from 'supertest';
import { AdminPage } from './AdminPage.ts';

function listFields(values) {
  return Object.entries(values).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => [name, item]),
  );
}

/** Keeps cookies and follows redirects. */
export class AdminBrowser {
  constructor(origin) {
    this.origin = origin;
    this.agent = supertest.agent('');
  }

  async open(path) {
    return this.loadPage(path, await this.agent.get(this.origin + path));
  }

  async post(path, values = {}, { isMultipart = false } = {}) {
    const request = this.agent.post(this.origin + path);
    if (isMultipart) {
      for (const [name, value] of listFields(values)) {
        if (value.buffer) request.attach(name, value.buffer, value.fileName);
        else request.field(name, value);
      }
    } else {
      request.type('form').send(new URLSearchParams(listFields(values)).toString());
    }
    return this.loadPage(path, await request);
  }

  async signIn({ email, password }) {
    const signInPage = await this.open('/admin/sign-in');
    return signInPage.submit('Sign in', { email, password });
  }

  loadPage(path, response) {
    const { location } = response.headers;
    return location ? this.open(location) : new AdminPage(this, path, response);
  }
}

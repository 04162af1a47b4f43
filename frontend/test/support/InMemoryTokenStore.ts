export class InMemoryTokenStore {
  session = null;

  async readSession() {
    return this.session;
  }

  async writeSession(session) {
    this.session = session;
  }

  async clearSession() {
    this.session = null;
  }
}

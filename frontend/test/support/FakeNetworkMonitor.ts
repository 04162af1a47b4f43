export class FakeNetworkMonitor {
  listeners = new Set();
  isConnected = true;

  addConnectionListener(listener) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}

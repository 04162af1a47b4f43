import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetInfoMonitor } from '@/services/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const HEALTH_URL = 'https://api.example.com/api/v1/health';

it('points the reachability check at our own server', () => {
  createNetInfoMonitor(HEALTH_URL);

  expect(configure).toHaveBeenCalledWith(expect.objectContaining({ reachabilityUrl: HEALTH_URL }));
});

it('treats an undetermined connection as connected', () => {
  const listener = jest.fn();
  addEventListener.mockImplementation((reportState) => reportState({ isConnected: null }));

  createNetInfoMonitor(HEALTH_URL).addConnectionListener(listener);

  expect(listener).toHaveBeenCalledWith(true);
});

import { renderHook } from '@testing-library/react-native';

import { useKeepAwake } from './useKeepAwake';
import { ServicesContext } from '../../contexts/ServicesContext';

test('the display stays on until its last holder releases it', () => {
  const setKeepAwake = jest.fn(async () => {});
  const services = { adapters: { device: { setKeepAwake } } };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  const renderHolder = () => renderHook(useKeepAwake, { wrapper, initialProps: true });
  const [firstHolder, secondHolder] = [renderHolder(), renderHolder()];

  firstHolder.rerender(false);
  expect(setKeepAwake.mock.calls).toEqual([[true]]);

  secondHolder.unmount();
  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

import { render, screen } from '@testing-library/react-native';
import { Entrance, EntranceSequence } from './Entrance';

function Sequence({ isEnabled = true, rowKey = 'first' }) {
  return (
    <EntranceSequence isEnabled={isEnabled}>
      <Entrance key={rowKey} order={500} />
    </EntranceSequence>
  );
}

it('starts transparent', () => {
  render(<Sequence />);

  expect(screen.root).toHaveAnimatedStyle({ opacity: 0 });
});

it('is opaque after 600 ms, whatever its order', () => {
  render(<Sequence />);

  jest.advanceTimersByTime(600);

  expect(screen.root).toHaveAnimatedStyle({ opacity: 1 });
});

it('starts opaque in a disabled sequence', () => {
  render(<Sequence isEnabled={false} />);

  expect(screen.root).toHaveAnimatedStyle({ opacity: 1 });
});

it('starts opaque when it mounts after the sequence', () => {
  render(<Sequence />);
  jest.advanceTimersByTime(600);

  screen.rerender(<Sequence rowKey="second" />);

  expect(screen.root).toHaveAnimatedStyle({ opacity: 1 });
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { Pressable, Text, TextInput, View } from 'react-native';
import palette from '../../src/theme/palette.json';

it.each(['light', 'dark'] as const)('resolves a colour token natively in the %s theme', theme => {
  colorScheme.set(theme);

  render(<Text className="text-primary">Birch Park</Text>);

  expect(screen.getByText('Birch Park')).toHaveStyle({
    color: palette[theme].primary.toLowerCase(),
  });
});

it('selects a font weight by family name alone', () => {
  render(<Text className="font-bold">Birch Park</Text>);

  expect(screen.getByText('Birch Park').props.style).toEqual({ fontFamily: 'Figtree-Bold' });
});

it('combines an arbitrary text size with a colour token', () => {
  colorScheme.set('light');

  render(<TextInput aria-label="pH" className="text-[16px] text-foreground" />);

  expect(screen.getByLabelText('pH')).toHaveStyle({
    fontSize: 16,
    color: palette.light.foreground.toLowerCase(),
  });
});

it('lets touches through an overlay', () => {
  render(<View testID="overlay" className="pointer-events-none" />);

  expect(screen.getByTestId('overlay')).toHaveStyle({ pointerEvents: 'none' });
});

it('applies an active: class while a Pressable is held', () => {
  colorScheme.set('light');
  render(<Pressable role="button" className="active:bg-surface-muted" />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button')).toHaveStyle({
    backgroundColor: palette.light['surface-muted'].toLowerCase(),
  });
});

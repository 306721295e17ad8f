import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

it("overrides the library's default of trusting every certificate", () => {
  render(<PdfView uri="file:///documents/1.pdf" onError={jest.fn()} />);

  expect(screen.root).toHaveProp('trustAllCerts', false);
});

it('calls onError for a file that cannot be opened', () => {
  const onError = jest.fn();
  render(<PdfView uri="file:///documents/1.pdf" onError={onError} />);

  fireEvent(screen.root, 'error', new Error('Password required'));

  expect(onError).toHaveBeenCalledTimes(1);
});

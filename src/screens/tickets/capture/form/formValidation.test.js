import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, ScrollView, TextInput } from 'react-native';

import { renderCamera, renderTicketForm } from '../../../../../test/captureFlow';
import { setWindowSize, TABLET_SIZE } from '../../../../../test/deviceSettings';
import { createEnvironment } from '../../../../../test/environment';

jest.mock('expo-haptics');

describe('field errors', () => {
  test('are absent before anything is typed', async () => {
    await renderTicketForm();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('name a missing photo and ticket number at Submit', async () => {
    const { press } = await renderCamera();
    await press('Next');

    await press('Submit');

    expect(screen.getByText('Add a photo of the ticket.')).toBeVisible();
    expect(screen.getByText('Enter the ticket number.')).toBeVisible();
  });

  test.each([
    ['Ticket number', 'Use only letters, digits and dashes, with no spaces.', '#481'],
    ['Ticket number', 'Ticket number can have up to 30 characters.', '1'.repeat(31)],
    ['Pickup site', 'Pickup site can have up to 200 characters.', 'x'.repeat(201)],
    ['Delivery site', 'Delivery site can have up to 200 characters.', 'x'.repeat(201)],
    ['Material', 'Material can have up to 100 characters.', 'x'.repeat(101)],
    ['Note', 'Note can have up to 500 characters.', 'x'.repeat(501)],
  ])('%s shows "%s"', async (label, message, text) => {
    const { fillInput } = await renderTicketForm();

    await fillInput(label, text);

    expect(screen.getByText(message)).toBeVisible();
  });

  test('clear when the field is corrected', async () => {
    const { fillInput, press } = await renderTicketForm();
    await press('Submit');

    await fillInput('Ticket number', 'T-100');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the first one is announced, with the error haptic', async () => {
    const { fillInput, press } = await renderTicketForm();
    await fillInput('Note', 'x'.repeat(501));
    await fillInput('Gross', 'abc');

    await press('Submit');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Enter the ticket number.',
    );
    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('error');
  });

  test('the first one is scrolled into view', async () => {
    const { fillInput, press } = await renderTicketForm();
    await fillInput('Ticket number', 'T-100');
    await fillInput('Note', 'x'.repeat(501));
    await fillInput('Material', 'x'.repeat(101));
    TextInput.prototype.measureLayout.mockImplementationOnce(function (_, onMeasure) {
      onMeasure(0, this.props['aria-label'] === 'Material' ? 648 : 0);
    });

    await press('Submit');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 600 });
  });

  test("a missing photo scrolls a tablet's fields to the top", async () => {
    setWindowSize(TABLET_SIZE);
    const { press } = await renderCamera();
    await press('Next');
    ScrollView.prototype.scrollTo.mockClear();

    await press('Submit');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0 });
  });
});

describe('duplicate warning', () => {
  test('appears for a number that the same load already has', async () => {
    const environment = createEnvironment();
    const load = environment.backend.assignLoad();
    environment.backend.addTicket({ loadId: load.id, ticketNumber: 'T-100' });
    const { fillInput } = await renderTicketForm(environment, load);

    await fillInput('Ticket number', ' t\u2013100');

    expect(screen.getByText('You already have ticket T-100. Check the number.')).toBeVisible();
  });

  test('does not appear for the number of a rejected ticket', async () => {
    const environment = createEnvironment();
    environment.backend.addTicket({ ticketNumber: 'T-100', status: 'rejected' });
    const { fillInput } = await renderTicketForm(environment);

    await fillInput('Ticket number', 'T-100');

    expect(screen.queryByText('Possible duplicate ticket')).toBeNull();
  });
});

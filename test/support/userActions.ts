import { fireEvent, screen } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';

/** Waits until the button is on the screen and enabled, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Replaces the text of the field that has `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a task from Today or from the search results. */
export async function openTask(taskName: string): Promise<void> {
  await fireEvent.press(await screen.findByText(taskName));
  await screen.findByRole('heading', { name: taskName });
}

/** Opens a tool of the task on the screen: Job sheet, Photos, Scan, Parts, Notes, History, Time or Sign-off. */
export async function openTool(toolName: string): Promise<void> {
  await pressButton(new RegExp(`^${escapeRegExp(toolName)}, `));
}

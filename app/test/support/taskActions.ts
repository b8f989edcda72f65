import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '@weeklane/dev/app/fakes/createFakeServices';
import type { TestTeam } from '@weeklane/dev/testing/createTeam';
import type { Task } from '@weeklane/domain';
import { pressButton, typeText } from './actions';
import { openBoard } from './boardActions';

export async function openCard(title: string): Promise<void> {
  await pressButton(new RegExp(`^${title}, \\w+ priority`));
  await screen.findByLabelText('Title');
}

/** Starts the owner's app and opens the team's task. */
export async function openTeamTask(team: TestTeam): Promise<FakeServices> {
  const services = await openBoard(team.owner);
  await openCard('Send draft');
  return services;
}

export async function typeAndBlur(label: string, text: string): Promise<void> {
  await typeText(label, text);
  await fireEvent(screen.getByLabelText(label), 'blur');
}

/** Waits until the other member downloads the team's task with `expectedFields`. */
export async function expectMemberToSee({ member, task }: TestTeam, expectedFields: Partial<Task>): Promise<void> {
  await waitFor(async () => expect((await member.downloadData()).tasks.get(task.taskId)).toMatchObject(expectedFields));
}

import { CommonActions, createNavigationContainerRef, type NavigationContainer } from '@react-navigation/native';
import { act, isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';
import { TEST_LOGINS, TEST_PASSWORD } from '@weeklane/dev/seed/testLogins';
import { buildJpegHeader } from '@weeklane/dev/testing/buildJpegHeader';
import { createTestEmail, TestUser } from '@weeklane/dev/testing/TestUser';
import { uploadAttachment } from '@weeklane/dev/testing/uploadAttachment';
import type { ComponentProps } from 'react';
import type { AuthRoutes, FirstRunRoutes, MainRoutes, TabRoutes } from '../../src/navigation/routes';
import { createApiClient } from '../../src/services/api/apiClient';
import { signUp } from '../../src/services/api/authApi';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

type HostElement = typeof screen.container;

/** A Pressable gives `onClick` to its host view. */
const HANDLER_PROP_NAMES = ['onClick', 'onPress', 'onLongPress', 'onAccessibilityAction'];
const INPUT_TYPES = ['TextInput', 'RCTSwitch'];

const mockNavigationRef = createNavigationContainerRef();

// The real container, with a ref through which a test opens any route.
jest.mock('@react-navigation/native', () => {
  const library = jest.requireActual<{ NavigationContainer: typeof NavigationContainer }>('@react-navigation/native');
  return {
    ...library,
    NavigationContainer: (props: ComponentProps<typeof NavigationContainer<ReactNavigation.RootParamList>>) => (
      <library.NavigationContainer {...props} ref={mockNavigationRef} />
    ),
  };
});

function isControl(element: HostElement): boolean {
  const isInteractive = INPUT_TYPES.includes(element.type) || HANDLER_PROP_NAMES.some((name) => element.props[name]);
  return isInteractive && !isHiddenFromAccessibility(element);
}

/** A native input has an implicit role, and a Text is labeled by its content. */
function hasRoleAndLabel({ type, props, children }: HostElement): boolean {
  const hasRole = INPUT_TYPES.includes(type) || Boolean(props.role ?? props.accessibilityRole);
  const hasLabel = (type === 'Text' && children.length > 0) || Boolean(props['aria-label'] ?? props.accessibilityLabel);
  return hasRole && hasLabel;
}

async function waitUntilLoaded(): Promise<void> {
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
}

/** Opens each route alone, and returns the controls that lack a role or a label once it has loaded. */
async function listInaccessibleControls(routes: [name: string, params: object | undefined][]): Promise<object[]> {
  const inaccessibleControls: object[] = [];
  await screen.findAllByRole('heading');
  await waitUntilLoaded();
  for (const [name, params] of routes) {
    await act(() => mockNavigationRef.dispatch(CommonActions.reset({ routes: [{ name, params }] })));
    await waitUntilLoaded();
    const controls = screen.container.queryAll(isControl);
    if (controls.length === 0) {
      throw new Error(`The route with name=${name} rendered no controls`);
    }
    for (const { type, props } of controls.filter((control) => !hasRoleAndLabel(control))) {
      inaccessibleControls.push({ routeName: name, type, props: { ...props, children: undefined } });
    }
  }
  return inaccessibleControls;
}

/** A new route fails the type check until it has an entry. The omitted routes are opened separately. */
async function buildMainRoutes(user: TestUser): Promise<Omit<MainRoutes, 'Tabs' | 'ImageViewer'>> {
  const data = await user.downloadData();
  const task = data.tasks.listAll().find(({ title }) => title === 'Send homepage draft');
  const member = data.members.listAll().find(({ userId }) => userId !== user.id);
  const [event] = data.events.listAll();
  if (!task || !member || !event) {
    throw new Error(`The seed has no matching task, member or event for email=${user.email}`);
  }
  const { boardId } = task;
  return {
    ArchivedBoards: undefined,
    BoardSettings: { boardId },
    CalendarFeed: undefined,
    CalendarImport: undefined,
    ChangeEmail: undefined,
    ChangePassword: undefined,
    DeleteAccount: undefined,
    DeviceCalendars: undefined,
    EventEditor: { eventId: event.id },
    Inbox: undefined,
    Invite: { boardId },
    JoinBoard: undefined,
    MemberTasks: { userId: member.userId },
    MyTasks: undefined,
    NewEvent: { initialFields: event },
    OverdueTasks: undefined,
    Paywall: undefined,
    PlanWeek: undefined,
    Privacy: undefined,
    RecentlyDeleted: { boardId },
    Search: undefined,
    Settings: undefined,
    TaskDetail: { boardId, taskId: task.id },
    TimeZone: undefined,
    TrelloImport: undefined,
    UnsentChanges: undefined,
    VerifyEmail: undefined,
    Workspace: { boardId },
  };
}

describe('every control has a role and a label', () => {
  test('on the tabs and the main screens', async () => {
    const user = await TestUser.signIn(API_URL, TEST_LOGINS.mira.email);
    const tabRoutes: TabRoutes = { Home: undefined, Boards: undefined, Schedule: undefined, Profile: undefined };
    const mainRoutes = await buildMainRoutes(user);
    await renderApp(createDevice(user));

    const controls = await listInaccessibleControls([
      ...Object.keys(tabRoutes).map((tabName): [string, object] => ['Tabs', { screen: tabName }]),
      ...Object.entries(mainRoutes),
    ]);

    expect(controls).toEqual([]);
  });

  test('in the image viewer', async () => {
    const user = await TestUser.signUp(API_URL);
    const task = await user.createTask(await user.createBoard());
    const image = await uploadAttachment(user, task, { mimeType: 'image/jpeg', content: buildJpegHeader(512, 512) });
    const params: MainRoutes['ImageViewer'] = { taskId: task.taskId, attachmentId: image.id };
    await renderApp(createDevice(user));

    expect(await listInaccessibleControls([['ImageViewer', params]])).toEqual([]);
  });

  test('on the sign-in screens', async () => {
    const email = createTestEmail();
    const routes: AuthRoutes = {
      SignIn: undefined,
      SignUp: { email },
      CodeSignIn: { email, isPasswordForgotten: false },
    };
    await renderApp(createDevice());

    expect(await listInaccessibleControls(Object.entries(routes))).toEqual([]);
  });

  test('on the first-run screens', async () => {
    const user = new TestUser(API_URL, await signUp(createApiClient(API_URL), createTestEmail(), TEST_PASSWORD));
    const routes: FirstRunRoutes = {
      FirstRunCode: undefined,
      FirstRunProfile: undefined,
      FirstRunTimeZone: { timeZone: 'Europe/Berlin' },
    };
    await renderApp(createDevice(user));

    expect(await listInaccessibleControls(Object.entries(routes))).toEqual([]);
  });
});

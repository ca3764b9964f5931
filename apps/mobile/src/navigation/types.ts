import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { AccountParamList } from './accountScreens';
import type { AssistantParamList } from './assistantScreens';
import type { ComposeParamList } from './composeScreens';
import type { MailParamList } from './mailScreens';
import type { NotesParamList } from './notesScreens';

export type TabParamList = {
  Chat: undefined;
  Inbox: undefined;
  Notes: undefined;
  Analytics: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AssistantParamList &
  ComposeParamList &
  MailParamList &
  NotesParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

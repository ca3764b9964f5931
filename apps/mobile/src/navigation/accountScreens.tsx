export type AccountParamList = {
  MailConnect: undefined;
  Team: undefined;
  Feedback: undefined;
};

export function renderAccountScreens() {
  return null;
}

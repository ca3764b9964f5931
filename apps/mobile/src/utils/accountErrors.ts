const FALLBACK_MESSAGE = 'Something went wrong. Try again in a moment.';

const messagesByCode: Partial<Record<string, string>> = {
  network_error: 'Can’t reach Clearday. Check your connection and try again.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',

  invitation_required: 'You need an invitation to join a workspace',
  authorization_expired: 'That took too long. Please start again.',
  account_blocked: 'Your organization has blocked this account. Ask your IT administrator.',
  consent_denied: 'You didn’t give Clearday access. It can’t continue without your permission.',
  consent_account_mismatch: 'That was another account. Choose the one you signed in with.',
  admin_consent_required: 'Your administrator must approve Clearday first.',
  microsoft_unavailable: 'Microsoft isn’t responding. Try again in a moment.',
  microsoft_misconfigured: 'Clearday isn’t set up correctly. Tell your IT administrator.',
  redirect_not_allowed: 'The server doesn’t recognize this app. Tell your IT administrator.',

  last_admin: 'Assign another admin first',
  already_member: 'This person is already a member.',
  already_invited: 'This person already has a pending invite.',
  invite_closed: 'This invite was already accepted or revoked.',
};

/** The wording for an error `code` from sign-in, mail consent, Team or Feedback. */
export function getAccountErrorMessage({ code = '' }: { code?: string }): string {
  return messagesByCode[code] ?? FALLBACK_MESSAGE;
}

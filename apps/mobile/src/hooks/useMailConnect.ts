import { useConnectMailMutation, useDisconnectMailMutation } from '@/store/mailConnectionApi';
import { getAccountErrorMessage } from '@/utils/accountErrors';

import { useToast } from './useToast';

export function useMailConnect() {
  const [connectMail, { data: outcome, error, isLoading }] = useConnectMailMutation();
  const { showToast } = useToast();

  /** Resolves to whether the mailbox is now connected. */
  async function connect(): Promise<boolean> {
    const { data } = await connectMail();
    const isConnected = data?.status === 'connected';
    if (isConnected) showToast({ message: 'Microsoft 365 connected' });
    return isConnected;
  }

  return {
    connect,
    isConnecting: isLoading,
    errorMessage: error && getAccountErrorMessage(error),
    incompleteConsent: outcome?.status === 'connected' ? undefined : outcome,
  };
}

export function useMailDisconnect() {
  const [disconnectMail, { isLoading }] = useDisconnectMailMutation();
  const { showToast } = useToast();

  async function disconnect(): Promise<void> {
    const { error } = await disconnectMail();
    showToast(
      error
        ? { message: getAccountErrorMessage(error), tone: 'error' }
        : { message: 'Microsoft 365 disconnected' },
    );
  }

  return { disconnect, isDisconnecting: isLoading };
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Icon, Text, Touchable } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import { useEmailBody } from '@/hooks/mail/useEmailBody';
import { useOpenLink } from '@/hooks/mail/useOpenLink';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';
import { usePlatform } from '@/platform/PlatformContext';
import type { EmailItem } from '@/types/feed';
import type { EmailBody } from '@/types/mail';
import { buildBodyCss, removeImportantFlags, restoreRemoteImages } from '@/utils/mail/bodyStyle';
import { getSenderName } from '@/utils/mail/threads';

/** Shows the text from the change feed until the formatted body is on the device. */
export function MessageBody({ email }: { email: EmailItem }) {
  const { body, hasFailed, retry } = useEmailBody(email.id);
  const isOnline = useIsOnline();

  if (body && (email.uniqueBodyText || body.quotedHtml || body.bodyHtml.includes('<img'))) {
    return <FormattedBody body={body} senderName={getSenderName(email)} />;
  }
  return (
    <>
      <Text variant="body" color={email.uniqueBodyText ? 'text' : 'mutedText'} selectable>
        {email.uniqueBodyText || 'This message has no text.'}
      </Text>
      {hasFailed && (
        <Banner
          isInset
          tone="neutral"
          icon="text-outline"
          message={isOnline ? 'The formatting didn’t load.' : 'Text only until you’re online.'}
          action={isOnline ? { label: 'Retry', onPress: retry } : undefined}
        />
      )}
    </>
  );
}

function FormattedBody({ body, senderName }: { body: EmailBody; senderName: string }) {
  const { HtmlView } = usePlatform();
  const { colors, colorScheme } = useTheme();
  const openLink = useOpenLink();
  const [allowsRemoteImages, setAllowsRemoteImages] = useState(false);
  const [isQuoteVisible, setIsQuoteVisible] = useState(false);

  function renderHtml(html: string, accessibilityLabel: string) {
    return (
      <HtmlView
        html={removeImportantFlags(allowsRemoteImages ? restoreRemoteImages(html) : html)}
        css={buildBodyCss(colors, colorScheme)}
        allowsRemoteImages={allowsRemoteImages}
        accessibilityLabel={accessibilityLabel}
        onLinkPress={(url) => void openLink(url)}
      />
    );
  }

  return (
    <>
      {body.hasRemoteImages && !allowsRemoteImages && (
        <Banner
          isInset
          tone="neutral"
          icon="image-outline"
          message="Images are hidden."
          action={{ label: 'Show', onPress: () => setAllowsRemoteImages(true) }}
        />
      )}
      {renderHtml(body.bodyHtml, `Message from ${senderName}`)}
      {body.quotedHtml ? (
        <Touchable
          aria-label={isQuoteVisible ? 'Hide quoted text' : 'Show quoted text'}
          hitSlop={spacing.md}
          onPress={() => setIsQuoteVisible(!isQuoteVisible)}
          style={[styles.quoteToggle, { backgroundColor: colors.fill }]}
        >
          <Icon name="ellipsis-horizontal" size={16} color="mutedText" />
        </Touchable>
      ) : null}
      {isQuoteVisible && body.quotedHtml ? renderHtml(body.quotedHtml, 'Quoted text') : null}
    </>
  );
}

const styles = StyleSheet.create({
  quoteToggle: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});

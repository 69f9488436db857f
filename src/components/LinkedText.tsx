import { useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { splitLinks } from '@/lib/links';

import { AppText, type AppTextProps } from './AppText';
import { openLink } from './open-link';

/** Members' text with tappable web and email addresses. Links inherit the text colour. */
export function LinkedText({
  children,
  ...textProps
}: Omit<AppTextProps, 'children'> & { children: string }) {
  const segments = useMemo(() => splitLinks(children), [children]);
  return (
    <AppText align="auto" {...textProps}>
      {segments.map(({ text, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            allowFontScaling={false}
            onPress={() => openLink(url)}
            onLongPress={textProps.onLongPress}
            style={styles.link}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { fontWeight: '600', textDecorationLine: 'underline' } });

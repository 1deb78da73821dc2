import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../../src/theme/spacing';
import { EdgeButton } from '../../components/EdgeButton';
import { Paragraph } from '../../components/Paragraph';
import { ScalingList } from '../../components/ScalingList';
import type { ScreenProps } from '../../navigation/routes';

export function ArticleScreen({
  navigation,
  route,
}: ScreenProps<'Article'>): ReactElement {
  const { title, paragraphs } = route.params;
  const { t } = useTranslation();
  return (
    <ScalingList
      title={title}
      footer={
        <EdgeButton label={t('common.back')} onPress={navigation.goBack} />
      }
    >
      <View style={styles.article}>
        {paragraphs.map(paragraph => (
          <Paragraph key={paragraph} variant="body">
            {paragraph}
          </Paragraph>
        ))}
      </View>
    </ScalingList>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.xs, paddingBottom: spacing.sm },
});

import type { DocumentRequest } from '@salver/core/api/routes/documents';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MenuRow, space, type IconName } from '@/components/ui';
import { ExportButtons } from './ExportButtons';

interface ExportRowProps {
  title: string;
  hint?: string;
  icon?: IconName;
  document: DocumentRequest;
}

/** A row of a `Menu` that exports `document` in either format. */
export function ExportRow({ document, ...row }: ExportRowProps): ReactNode {
  return (
    <View>
      <MenuRow {...row} />
      <View style={styles.buttons}>
        <ExportButtons document={document} subject={row.title} compact />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

import { StyleSheet } from 'react-native';
import { PAGE_MARGIN, SPACING } from '../constants/layout';
import ClosedProjectNotice from './ClosedProjectNotice';
import Footer from './Footer';

import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import Text from './Text';

/** The frame of a list that opens from a project's dashboard. `footer` holds its actions, if any. */
export default function ProjectSubscreen({ project, title, footer, children }) {
  const header = (
    <>
      <ScreenHeader title={title} />
      <Text variant="caption" numberOfLines={1} style={styles.caption}>
        {project.title}
      </Text>
    </>
  );
  return (
    <Screen header={header}>
      <ClosedProjectNotice project={project} style={styles.notice} />
      {children}
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.sm },
  notice: { margin: PAGE_MARGIN, marginBottom: 0 },
});

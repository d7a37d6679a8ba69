import { StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../constants/layout';
import Footer from './Footer';
import Notice from './Notice';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

/** The frame of a list that opens from a project's dashboard. `footer` holds its actions, if any. */
export default function ProjectSubscreen({ project, title, footer, children }) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {project.stage === 'closed' && (
        <Notice
          icon="lock-closed-outline"
          message="This project is closed, so this is read-only."
          style={styles.notice}
        />
      )}
      {children}
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { margin: PAGE_MARGIN, marginBottom: 0 } });

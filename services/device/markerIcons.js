import { MARKER_SHAPES } from '../../constants/markers';

const { pin, selectedPin, cluster } = MARKER_SHAPES;

/** The images of scripts/drawPins.js by name. Metro bundles only assets with a literal path. */
export const MARKER_ICONS = {
  site: { ...selectedPin, source: require('../../assets/pins/site.png') },
  quoting: { ...pin, source: require('../../assets/pins/quoting.png') },
  quoting_selected: { ...selectedPin, source: require('../../assets/pins/quoting_selected.png') },
  planning: { ...pin, source: require('../../assets/pins/planning.png') },
  planning_selected: { ...selectedPin, source: require('../../assets/pins/planning_selected.png') },
  execution: { ...pin, source: require('../../assets/pins/execution.png') },
  execution_selected: {
    ...selectedPin,
    source: require('../../assets/pins/execution_selected.png'),
  },
  completion: { ...pin, source: require('../../assets/pins/completion.png') },
  completion_selected: {
    ...selectedPin,
    source: require('../../assets/pins/completion_selected.png'),
  },
  closed: { ...pin, source: require('../../assets/pins/closed.png') },
  closed_selected: { ...selectedPin, source: require('../../assets/pins/closed_selected.png') },
  cluster_2: { ...cluster, source: require('../../assets/pins/cluster_2.png') },
  cluster_3: { ...cluster, source: require('../../assets/pins/cluster_3.png') },
  cluster_4: { ...cluster, source: require('../../assets/pins/cluster_4.png') },
  cluster_5: { ...cluster, source: require('../../assets/pins/cluster_5.png') },
  cluster_6: { ...cluster, source: require('../../assets/pins/cluster_6.png') },
  cluster_7: { ...cluster, source: require('../../assets/pins/cluster_7.png') },
  cluster_8: { ...cluster, source: require('../../assets/pins/cluster_8.png') },
  cluster_9: { ...cluster, source: require('../../assets/pins/cluster_9.png') },
  cluster_10: { ...cluster, source: require('../../assets/pins/cluster_10.png') },
  cluster_25: { ...cluster, source: require('../../assets/pins/cluster_25.png') },
  cluster_50: { ...cluster, source: require('../../assets/pins/cluster_50.png') },
  cluster_100: { ...cluster, source: require('../../assets/pins/cluster_100.png') },
  cluster_500: { ...cluster, source: require('../../assets/pins/cluster_500.png') },
};

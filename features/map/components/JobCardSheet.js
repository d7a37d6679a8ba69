import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import JobCard from './JobCard';
import MapSheet from './MapSheet';

/** `onLayout` measures the card. It scrolls when large text makes it taller than the screen. */
export default function JobCardSheet({ job, topInset, onLayout, onClose }) {
  return (
    <MapSheet topInset={topInset} enablePanDownToClose onClose={onClose}>
      <BottomSheetScrollView>
        <View onLayout={onLayout}>
          <JobCard key={job.id} job={job} onClose={onClose} />
        </View>
      </BottomSheetScrollView>
    </MapSheet>
  );
}

import {showToast} from '../../../components/feedback/toast';
import {useDevices} from '../../../device/devices';

/** Returns a function that copies `text` and confirms it by its `label`. */
export function useCopyText(): (label: string, text: string) => void {
  const {handoffs} = useDevices();
  return (label, text) => {
    handoffs.copyText(text);
    showToast(`${label} copied`);
  };
}

import {getModelName} from '@roostline/core/garage/bikeName';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {renderServiceBookCsv} from '@roostline/core/garage/history/serviceBookCsv';
import {renderServiceBookHtml} from '@roostline/core/garage/history/serviceBookHtml';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import {type ReactElement, useState} from 'react';
import {useAccount} from '../../../account/useAccount';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {Sheet} from '../../../components/feedback/Sheet';
import {showErrorToast} from '../../../components/feedback/toast';
import {ToggleRow} from '../../../components/forms/ToggleRow';
import {useActionAfterClose} from '../../../components/hooks/useActionAfterClose';
import {IconButton} from '../../../components/IconButton';
import {Divider} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/ListRow';
import {shareTextFile} from '../../../gpx/shareTextFile';

const FORMATS = {
  html: {mimeType: 'text/html', renderBook: renderServiceBookHtml},
  csv: {mimeType: 'text/csv', renderBook: renderServiceBookCsv},
};

export function ServiceBookButton({summary}: {summary: BikeSummary}): ReactElement {
  const account = useAccount();
  const formatter = useFormatter();
  const [isVisible, setIsVisible] = useState(false);
  const [includesCosts, setIncludesCosts] = useState(true);
  const closeSheet = (): void => setIsVisible(false);
  const {closeAndRun, runPendingAction} = useActionAfterClose(closeSheet);

  function shareBook(extension: keyof typeof FORMATS): void {
    const {mimeType, renderBook} = FORMATS[extension];
    const title = `${getModelName(summary.bike)} service book`;
    const text = renderBook(summary, {formatter, includesCosts});
    closeAndRun(() =>
      shareTextFile(account, {title, extension, mimeType, text}).catch(showErrorToast),
    );
  }

  return (
    <>
      <IconButton icon={Share2} label="Share service book" onPress={() => setIsVisible(true)} />
      <Sheet
        title="Share service book"
        isVisible={isVisible}
        onClose={closeSheet}
        onClosed={runPendingAction}>
        <ToggleRow
          role="switch"
          label="Include costs"
          value={includesCosts}
          onChange={setIncludesCosts}
        />
        <Card>
          <ListRow
            icon={FileText}
            label="Printable document"
            description="For a buyer. Opens in any browser."
            onPress={() => shareBook('html')}
          />
          <Divider />
          <ListRow
            icon={FileSpreadsheet}
            label="Spreadsheet (CSV)"
            description="One row for each service."
            onPress={() => shareBook('csv')}
          />
        </Card>
      </Sheet>
    </>
  );
}

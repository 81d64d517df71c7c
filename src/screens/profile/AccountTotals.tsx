import type {RecordKind} from '@roostline/core/records/kinds';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Figure} from '../../components/Figure';
import {Row} from '../../components/layout/Row';
import {Text} from '../../components/Text';
import {useRecords} from '../../store/hooks';

function RecordCount({kind, label}: {kind: RecordKind; label: string}): ReactElement {
  const count = useRecords(kind).length;
  return <Figure value={count.toLocaleString('en-US')} label={label} style={styles.figure} />;
}

export function AccountTotals({title}: {title: string}): ReactElement {
  return (
    <Card>
      <Text variant="subheading">{title}</Text>
      <Row isWrapping>
        <RecordCount kind="bikes" label="Bikes" />
        <RecordCount kind="rides" label="Rides" />
        <RecordCount kind="routes" label="Routes" />
        <RecordCount kind="serviceRecords" label="Services" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({figure: {flexGrow: 1}});

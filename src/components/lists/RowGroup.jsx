import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../Card.jsx';
import { flattenChildren } from '../flattenChildren.js';
import RowDivider from './RowDivider.jsx';

export default function RowGroup({ style, children, ...cardProps }) {
  return (
    <Card style={[styles.group, style]} {...cardProps}>
      {flattenChildren(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0 },
});

import {StackActions, useNavigation} from '@react-navigation/native';
import type {Route} from '@roostline/core/records/routes';
import {isSamePoint} from '@roostline/core/routes/isSamePoint';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/layout/Row';
import type {Planner, PlannerState} from '../../../routes/planner/openPlanner';
import {useRecord} from '../../../store/hooks';
import {RouteFormSheet} from '../shared/RouteFormSheet';
import type {WaypointEditor} from './useWaypointEditor';

export interface PlannerFooterProps {
  routeId?: string;
  state: PlannerState;
  editor: WaypointEditor;
  onSave: Planner['savePlan'];
}

export function PlannerFooter({routeId, state, editor, onSave}: PlannerFooterProps): ReactElement {
  const navigation = useNavigation();
  const route = useRecord('routes', routeId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {selectedIndex} = editor;
  // Two taps can snap to the same point of a track.
  const hasLength = state.segments.some(({points}) =>
    points.some(point => !isSamePoint(point, points[0]!)),
  );

  /**
   * Returns to the route's detail after an edit, and replaces the planner with it after a new plan.
   */
  function openSavedRoute({id}: Route): void {
    const createAction = routeId ? StackActions.popTo : StackActions.replace;
    navigation.dispatch(createAction('RouteDetail', {routeId: id}));
  }

  return (
    <View>
      {selectedIndex === undefined ? (
        <Row>
          <Button
            variant="outline"
            icon={Repeat}
            label="Close loop"
            isDisabled={!editor.canCloseLoop}
            onPress={editor.closeRoute}
            style={styles.button}
          />
          <Button
            label="Save"
            isDisabled={!hasLength}
            isBusy={state.isRouting}
            onPress={() => setIsSheetOpen(true)}
            style={styles.button}
          />
        </Row>
      ) : (
        <Row>
          <Button
            variant="danger"
            icon={Trash}
            label="Remove"
            onPress={() => editor.removeAt(selectedIndex)}
            style={styles.button}
          />
          <Button
            label="Done"
            onPress={() => editor.selectWaypoint(undefined)}
            style={styles.button}
          />
        </Row>
      )}
      <RouteFormSheet
        title="Save route"
        isVisible={isSheetOpen}
        initialValues={route ?? {name: ''}}
        onSave={onSave}
        onClose={() => setIsSheetOpen(false)}
        onSaved={openSavedRoute}
      />
    </View>
  );
}

const styles = StyleSheet.create({button: {flex: 1}});

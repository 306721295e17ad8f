import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { STACK_OPTIONS } from '../../navigation/stack';
import type { ScreenProps } from '../../navigation/types';
import { AssessmentFormScreen } from './AssessmentFormScreen';
import { HazardFormScreen } from './HazardFormScreen';
import { useAssessmentEditor } from './useAssessmentEditor';

const EditorStack = createNativeStackNavigator<{
  AssessmentForm: undefined;
  HazardForm: { index: number };
}>();

/** A nested stack, so that each hazard has its own screen while the assessment stays one form. */
export function RiskAssessmentEditScreen(props: ScreenProps<'RiskAssessmentEdit'>) {
  const editor = useAssessmentEditor(props);
  return (
    <EditorStack.Navigator screenOptions={STACK_OPTIONS}>
      <EditorStack.Screen name="AssessmentForm">
        {({ navigation }) => (
          <AssessmentFormScreen
            editor={editor}
            onOpenHazard={index => navigation.navigate('HazardForm', { index })}
          />
        )}
      </EditorStack.Screen>
      <EditorStack.Screen name="HazardForm">
        {({ route }) => <HazardFormScreen editor={editor} index={route.params.index} />}
      </EditorStack.Screen>
    </EditorStack.Navigator>
  );
}

/** A horizontal gradient that fills its parent, behind the parent's other children. */
export interface GradientViewProps {
  colors: [string, string];
}

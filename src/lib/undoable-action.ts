export interface UndoableAction {
  message: string;
  onUndo: () => void;
}

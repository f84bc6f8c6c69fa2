// Closed actions have pointerEvents="none", so the real one swallows fireEvent.press.
export default ({ children, renderRightActions }) => (
  <>
    {children}
    {renderRightActions?.()}
  </>
);

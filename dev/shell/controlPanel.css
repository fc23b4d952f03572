#control-panel {
  position: absolute;
  inset: var(--screen-offset) auto var(--screen-offset)
    calc(var(--screen-left) + 430px);
  display: none;
  box-sizing: border-box;
  width: min(470px, 100vw - var(--screen-left) - 446px);
  padding: 20px 24px;
  overflow-y: auto;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 1px 3px rgb(15 23 42 / 12%);
  color: #1d283a;
  font:
    13px/1.4 'Segoe UI',
    sans-serif;

  @media (min-width: 680px) {
    display: block;
  }

  h1 {
    margin: 0;
    font-size: 20px;
  }

  p {
    margin: 2px 0 14px;
    color: #5c6b7f;
  }

  h2 {
    margin: 16px 0 4px;
    padding-top: 14px;
    border-top: 1px solid #e1e7ef;
    color: #5c6b7f;
    font-size: 11px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  [role='radiogroup'] {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 4px 8px;
    padding: 4px 0;

    > span {
      width: 96px;
      font-weight: 500;
    }
  }

  .options {
    display: flex;
    flex: 1 1 200px;
    flex-wrap: wrap;
    gap: 4px;
  }

  button {
    padding: 5px 10px;
    border: 0;
    border-radius: 8px;
    background: #f1f5f9;
    color: #344256;
    font: inherit;
    cursor: pointer;

    &:hover {
      background: #e1e7ef;
    }

    &[aria-checked='true'] {
      background: #2463eb;
      color: #fff;
    }
  }

  .actions button {
    padding: 9px 14px;
    font-weight: 600;
  }
}

// The panel takes its own row of the page, so that it covers no control of the app.
export const PANEL_CSS = `
body {display: flex; flex-direction: column;}
body #root {flex: 1; height: auto; min-height: 0;}
#dev-panel {
  position: relative; z-index: 10000; display: grid; gap: 6px; padding: 6px 10px;
  background: #22252A; color: #C3C8CF; font: 12px/18px system-ui, sans-serif;
}
#dev-panel :is(header, section, [role=group]) {display: flex; flex-wrap: wrap; align-items: center; gap: 6px;}
#dev-panel [role=group] {margin-right: 12px;}
#dev-panel button {
  padding: 3px 8px; border: 0; border-radius: 5px;
  background: #393E46; color: #FFFFFF; font: inherit; cursor: pointer;
}
#dev-panel button:hover {filter: brightness(1.15);}
#dev-panel [aria-expanded] {padding-left: 0; background: none; font-weight: 600;}
#dev-panel [aria-expanded=true]::before {content: '▾ ' / '';}
#dev-panel [aria-expanded=false]::before {content: '▸ ' / '';}
#dev-panel [aria-checked=true] {background: #FFC978; color: #22252A;}
#dev-panel [data-copied=true] {background: #0A7340;}
#dev-panel .notice {margin-left: auto; background: none; color: #FFC978; text-align: left;}
`;

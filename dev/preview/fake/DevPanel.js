import {useState} from 'react';
import demoLogin from '../../demoLogin.json';
import {listRows} from '../../fakeBackend/database';
import {PANEL_CSS} from './panelCss';

// The last delay exceeds the app's 10 s request timeout.
const DELAYS_MS = [0, 2000, 12_000];
const BADGE_COUNT = 4;

function CopyButton({value, caption}) {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <button
      title="Copy"
      onClick={() =>
        navigator.clipboard.writeText(value).then(() => setIsCopied(true))
      }
      onMouseLeave={() => setIsCopied(false)}
      data-copied={isCopied}>
      <code>{value}</code> {caption}
    </button>
  );
}

function SwitchButton({label, isOn, onChange}) {
  return (
    <button role="switch" aria-checked={isOn} onClick={() => onChange(!isOn)}>
      {label}
    </button>
  );
}

function Group({label, children}) {
  return (
    <div role="group" aria-label={label}>
      <span>{label}</span>
      {children}
    </div>
  );
}

function DemoValues({organization, onCreateCode}) {
  const code = listRows(organization, 'devices').find(
    ({status}) => status === 'pending',
  )?.code;
  const associates = listRows(organization, 'associates').filter(
    ({active}) => active,
  );
  return (
    <section>
      <Group label="Registration code">
        {code ? (
          <CopyButton value={code} />
        ) : (
          <button onClick={onCreateCode}>Create</button>
        )}
      </Group>
      <Group label="Login">
        <CopyButton value={demoLogin.email} />
        <CopyButton value={demoLogin.password} />
      </Group>
      <Group label="Badges">
        {associates.slice(0, BADGE_COUNT).map(({id, badgeId, displayName}) => (
          <CopyButton
            key={id}
            value={badgeId}
            caption={displayName.split(' ')[0]}
          />
        ))}
      </Group>
    </section>
  );
}

/** A bar above the app. A click never takes the focus, which the kiosk's reader input must keep. */
export function DevPanel({
  organization,
  switches,
  realServerRoutes,
  onChangeSwitches,
  onCreateCode,
  onDismissRoutes,
}) {
  const [isExpanded, setIsExpanded] = useState(true);
  const {delayMs, isOffline, isRefusing} = switches;
  const nextDelayMs =
    DELAYS_MS[(DELAYS_MS.indexOf(delayMs) + 1) % DELAYS_MS.length];
  return (
    <div id="dev-panel" onMouseDown={event => event.preventDefault()}>
      <style>{PANEL_CSS}</style>
      <header>
        <button
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}>
          Fake backend
        </button>
        <SwitchButton
          label={delayMs > 0 ? `Delay ${delayMs / 1000} s` : 'Delay'}
          isOn={delayMs > 0}
          onChange={() => onChangeSwitches({delayMs: nextDelayMs})}
        />
        <SwitchButton
          label="Offline"
          isOn={isOffline}
          onChange={isOn => onChangeSwitches({isOffline: isOn})}
        />
        <SwitchButton
          label="Refuse writes"
          isOn={isRefusing}
          onChange={isOn => onChangeSwitches({isRefusing: isOn})}
        />
        {realServerRoutes.length > 0 && (
          <button
            className="notice"
            title={realServerRoutes.join('\n')}
            onClick={onDismissRoutes}>
            <code>{realServerRoutes[0]}</code> needs the real server:{' '}
            <code>npm run dev</code> ×
          </button>
        )}
      </header>
      {isExpanded && (
        <DemoValues organization={organization} onCreateCode={onCreateCode} />
      )}
    </div>
  );
}

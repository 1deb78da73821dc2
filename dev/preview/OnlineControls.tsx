import type { ReactElement } from 'react';
import type { WatchRuntime } from '../../apps/watch/src/runtime/watchRuntime';
import { SERVICE_NAMES } from '../../src/core/online/endpoint';
import { writeSampleEndpoints } from '../fakes/sampleEndpoints';
import { SERVICE_FAULTS } from '../fakes/serviceFaults';
import { Button, Card, Checkbox, Select } from './controls';
import type { PreviewEnvironment } from './previewDevices';

const PERMISSION_STATUSES = ['granted', 'denied', 'blocked'] as const;

interface OnlineControlsProps extends PreviewEnvironment {
  runtime: WatchRuntime;
}

export function OnlineControls({
  conditions,
  editor,
  runtime: { endpointStore, packLibrary },
}: OnlineControlsProps): ReactElement {
  return (
    <Card title="Simulated services">
      <Checkbox
        label="Offline"
        onChange={isOffline => {
          conditions.isOnline = !isOffline;
        }}
      />
      <Select
        label="Service fault"
        values={SERVICE_FAULTS}
        initialValue={conditions.serviceFault}
        onChange={fault => {
          conditions.serviceFault = fault;
        }}
      />
      <Select
        label="Microphone permission"
        values={PERMISSION_STATUSES}
        initialValue={conditions.permissions.microphone}
        onChange={status => {
          conditions.permissions.microphone = status;
        }}
      />
      <Checkbox
        label="Microphone busy"
        onChange={isBusy => {
          conditions.isMicrophoneBusy = isBusy;
        }}
      />
      <div className="button-row">
        <Button
          label="Remove keys"
          onClick={() =>
            SERVICE_NAMES.forEach(service =>
              endpointStore.writeEndpoint(service, null),
            )
          }
        />
        <Button
          label="Add test keys"
          onClick={() => writeSampleEndpoints(endpointStore)}
        />
      </div>
      <div className="button-row">
        <Button
          label="Install Frisian"
          onClick={() => packLibrary.installBundledPack('fy')}
        />
        <Button
          label="Edit host text"
          onClick={() => editor.setText(`${editor.text.getValue()} (edited)`)}
        />
      </div>
    </Card>
  );
}

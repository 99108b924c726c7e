import type { Baseline, Preset, PresetStatus } from '../core/model';
import type { Jetting, PresetId, Restrictor } from '../core/records/tune';

/*
 * Every figure here is an estimate or unverified: no maker's jet chart could be opened. Main jets are chosen
 * on the rich side, for air of 1.225 kg/m³ and fuel of 0.75 g/ml. None may be called official.
 */

type Carburetor = Pick<Jetting, 'needle' | 'atomizer' | 'idleJet' | 'floatWeight'>;

const VHSB_XS: Carburetor = { needle: 'K57', atomizer: 'DP267', idleJet: 60, floatWeight: 4 };
const VHSB_QD_QS: Carburetor = { needle: 'K98', atomizer: 'FN266', idleJet: 30, floatWeight: 5.2 };
const VHSB_LD: Carburetor = { needle: 'K57', atomizer: 'DP266', idleJet: 36, floatWeight: 4 };

type MainJet = [size: number, status: PresetStatus];

function baseline(carburetor: Carburetor, [mainJet, status]: MainJet): Baseline {
  return { jetting: { ...carburetor, mainJet, clip: 3, airScrewTurns: 2 }, status };
}

function rotax(name: string, evo: MainJet, nonEvo: MainJet, restrictors: Restrictor[] = []): Preset {
  return {
    family: 'rotax',
    brand: 'Rotax',
    name,
    restrictors,
    oilPercent: 2,
    evo: baseline(VHSB_XS, evo),
    nonEvo: baseline(VHSB_QD_QS, nonEvo),
  };
}

/** These engines have an oil pump, so there is no oil in the fuel. */
function aprilia(name: string): Preset {
  return {
    family: 'aprilia',
    brand: 'Aprilia',
    name,
    restrictors: [],
    oilPercent: 0,
    evo: null,
    nonEvo: baseline(VHSB_LD, [165, 'weak']),
  };
}

export const PRESETS: Record<PresetId, Preset> = {
  'rotax-senior': rotax('Senior Max', [130, 'estimate'], [172, 'estimate']),
  'rotax-junior': rotax('Junior Max', [130, 'estimate'], [172, 'estimate']),
  'rotax-mini': rotax('Mini Max', [118, 'estimate'], [168, 'weak'], ['exhaust20', 'exhaust22', 'intake19']),
  'rotax-micro': rotax(
    'Micro Max',
    [115, 'estimate'],
    [165, 'weak'],
    ['exhaust18', 'throttleStop', 'exhaust18AndThrottleStop'],
  ),
  'rotax-dd2': rotax('DD2', [138, 'estimate'], [180, 'estimate']),
  'rotax-supermax': rotax('Supermax', [138, 'weak'], [180, 'weak']),
  'aprilia-rs125': aprilia('RS 125'),
  'aprilia-rotax122': aprilia('Rotax 122'),
  'aprilia-rotax123': aprilia('Rotax 123'),
};

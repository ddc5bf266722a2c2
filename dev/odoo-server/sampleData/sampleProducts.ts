import type { Office } from '../office/Office';

// Sample data. EAN-13 codes that start with 20 are reserved for use inside a company.
const PRODUCTS = [
  ['PV-100', 'Pressure relief valve 3 bar', '2000000000015'],
  ['EV-008', 'Expansion vessel 8 l', '2000000000022'],
  ['IE-210', 'Ignition electrode set', '2000000000039'],
  ['BG-330', 'Burner door gasket', '2000000000046'],
  ['CP-156', 'Circulation pump 15-60', '2000000000053'],
  ['DV-022', 'Diverter valve cartridge', '2000000000060'],
  ['TRV-15', 'Thermostatic radiator valve 15 mm', '2000000000077'],
  ['MF-022', 'Magnetic system filter 22 mm', '2000000000084'],
  ['IN-500', 'Corrosion inhibitor 500 ml', '2000000000091'],
  ['CT-075', 'Condensate trap', '2000000000107'],
  ['RT-200', 'Wireless room thermostat', '2000000000114'],
  ['AV-010', 'Automatic air vent', '2000000000121'],
  ['CU-015', 'Copper pipe 15 mm, per metre', false],
  ['CU-022', 'Copper pipe 22 mm, per metre', false],
] as const;

export function createSampleProducts(office: Office): void {
  for (const [default_code, name, barcode] of PRODUCTS) office.createProduct({ default_code, name, barcode });
}

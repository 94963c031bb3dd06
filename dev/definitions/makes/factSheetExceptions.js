// Where the make catalogue departs from the fact sheet, as [family, codes, reason].

/** Rows that are left out of the families that are otherwise covered whole. */
export const OMITTED_ROWS = [
  ['chrysler', 'P0138 P0442 P0455 P0601', 'Generic codes, which keep their generic definition'],
  [
    'chrysler',
    'P1404 P1405 P1406 P1407 P1408 P1409 P1410 P1415 P1416 P1418 P1420 P1421 P1423 P1431 P1432 P1433 P1441 P1442 P1450 P1451 P1460',
    "A block of GM's rows repeated under Plymouth, and absent under Dodge and Jeep"
  ],
  ['nissan', 'P1701', 'Titled as fuel trim, in the range reserved for the transmission'],
  [
    'nissan',
    'P1780 P1781 P1783 P1788 P1789 P1790 P1791 P1792 P1793 P1794 P1795 P1796 P1797 P1798 P1799 P1900 P1901',
    "The last 17 rows of Mazda's list repeated under Nissan"
  ],
  ['toyota', 'P1895', "The last row of Suzuki's list repeated under Toyota, and absent under Lexus"]
]

/** Definitions whose bank, sensor, cylinder or level differs from that of a row. */
export const DIFFERING_ROWS = [
  ['bmw', 'P1089', 'Position omitted: it breaks the pattern of P1087, P1088 and P1094'],
  ['ford', 'P1106 P1107', "The title has GM's meaning appended"],
  ['ford', 'P1244 P1245', 'Level omitted: no second source confirms it'],
  [
    'ford',
    'P1461 P1462',
    "Ford's test procedure sets P1461 above 4.9 V, so the levels are swapped"
  ],
  ['ford', 'P1464 P1469', '"High" means switched on and "low" means a short period'],
  ['ford', 'P1537 P1538', 'Bank from a second source'],
  ['gm', 'P1133 P1134 P1153 P1154 P1165 P1415 P1416', 'Position from a second source'],
  ['kia', 'P1115', 'Sensor omitted: the title repeats that of P1117'],
  ['mazda', 'P1128', 'Bank omitted: swapped sensors involve both banks'],
  ['toyota', 'P1150 P1153 P1155', 'The lists conflict; second sources give bank 2, sensor 1'],
  ['toyota', 'P1300 P1305 P1349 P1656 P1700', 'Only one of the two lists states the position'],
  ['volkswagen', 'P1102 P1176 P1177', 'Kind of fault or bank from a second source']
]

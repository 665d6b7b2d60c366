/* Brings the browser's controls closer to a phone's: no focus outline, no scroll bar, a wide switch. */
input {
  outline: none;
}
* {
  scrollbar-width: none;
}
div:has(> input[role="switch"]) {
  width: 51px !important;
  height: 31px !important;
}
div:has(> input[role="switch"]) > div:first-child {
  height: 100% !important;
  border-radius: 16px !important;
}
div:has(> input[role="switch"]) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: #fff !important;
}
div:has(> input[role="switch"]:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}

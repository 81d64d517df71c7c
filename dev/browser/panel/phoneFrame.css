.stage {
  position: relative;
  flex: 1;
  min-width: 0;
  margin: 20px 28px;
}

.phone {
  position: absolute;
  top: 50%;
  left: 50%;
  padding: 12px;
  border-radius: 56px;
  background: var(--backdrop);
  box-shadow:
    0 0 0 2px var(--divider),
    0 0 0 4px var(--card),
    0 30px 80px #0009;
}

.display {
  position: relative;
  height: 100%;
  overflow: hidden;
  border-radius: 44px;
  background: var(--background);
}

.portrait .display {
  padding: 44px 0 20px;
}

/* With no system bars, smaller corners keep the app's controls whole. */
.phone.landscape {
  border-radius: 38px;
}

.landscape .display {
  border-radius: 26px;
}

.display iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.display:has(.lock-screen) iframe {
  visibility: hidden;
}

/* The camera cut-out and the home indicator. */
.portrait::before,
.portrait::after {
  content: '';
  position: absolute;
  z-index: 1;
  left: calc(50% - 58px);
  width: 116px;
  border-radius: 15px;
}

.portrait::before {
  top: 21px;
  height: 30px;
  background: var(--backdrop);
}

.portrait::after {
  bottom: 19px;
  height: 5px;
  background: var(--muted);
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: 48px;
  padding: 0 30px 0 42px;
  font: 15px Poppins-SemiBold;
  pointer-events: none;
}

.status-bar time {
  flex: 1;
}

.landscape .status-bar {
  display: none;
}

.starting,
.lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 12px;
}

.lock-screen {
  width: 100%;
  border: 0;
  background: linear-gradient(160deg, var(--divider), var(--inset) 70%);
  font-size: 15px;
}

.lock-screen time {
  font: 84px/1 Poppins-SemiBold;
}

.stage {
  position: relative;
  overflow: hidden;
  border-radius: 16px;
  background: #0f172a;
}
#remote {
  display: block;
  width: 100%;
  height: 50vh;
}
#own {
  position: absolute;
  top: 12px;
  right: 12px;
  width: 25%;
  border-radius: 12px;
  transform: scaleX(-1);
}

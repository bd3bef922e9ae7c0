<resources>
    <color name="bootsplash_background">#F2F2FA</color>
    <color name="primary">#5566DD</color>
</resources>
